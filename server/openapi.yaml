openapi: 3.0.3
info:
  title: Voltspan API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account with its tokens, links, reports, diagnostics
        and logs.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: requestSignInCode
      description: Mails a sign-in code. The response is the same with and without
        an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`; the Retry-After header is in seconds'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the request's bearer token. Other devices stay signed in.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchanges a sign-in code for a bearer token. The first sign-in
        creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalidCode`; `codeExpired` (also when used, or after 5 wrong
            attempts); `validationFailed`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`accountDisabled`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`; the Retry-After header is in seconds'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Checks that this process can query the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`databaseUnavailable`'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
      - id
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier, such as `invalidCode`.
        message:
          type: string
          description: For developers; not shown to drivers.
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
          description: Empty unless `code` is `validationFailed`.
      required:
      - code
      - fieldErrors
      - message
    FieldError:
      type: object
      properties:
        field:
          type: string
          description: Dotted path, such as `session.serial`.
        message:
          type: string
      required:
      - field
      - message
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    IssuedCode:
      type: object
      properties:
        expiresInSeconds:
          type: integer
      required:
      - expiresInSeconds
    SignIn:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: 6 digits; separators are ignored.
          maxLength: 64
      required:
      - code
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
