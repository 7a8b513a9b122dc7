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
  /adapters:
    get:
      operationId: listLinkedAdapters
      description: Lists the account's adapters, most recently linked first.
      tags:
      - adapters
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdapterLink'
          description: ''
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /adapters/{id}/link:
    delete:
      operationId: unlinkAdapter
      description: Unlinks one of the account's adapters by the `id` of its link.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - adapters
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`notFound`'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /adapters/link:
    post:
      operationId: linkAdapter
      description: Links the adapter that signed the nonce, and unlinks it from any
        other account.
      tags:
      - adapters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkProofRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdapterLink'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`challengeExpired`; `invalidCertificate`; `invalidSignature`;
            `validationFailed`'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /adapters/link-challenge:
    post:
      operationId: createLinkChallenge
      description: Issues a 32-byte nonce for the adapter to sign. It is valid once,
        for 5 minutes.
      tags:
      - adapters
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkChallenge'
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
  /autocharge/authorizations:
    post:
      operationId: createNetworkAuthorization
      description: Begins a link. The page redirects to `com.voltspan.app://autocharge/{networkId}`.
      tags:
      - autocharge
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NetworkSelectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Authorization'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`notFound`'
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
  /autocharge/evse-search:
    post:
      operationId: searchEvses
      description: Finds the EVSE of a plug-in and stores nothing. POST keeps `location`
        out of logs.
      tags:
      - autocharge
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EvseSearchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EvseSearchResult'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`adapterNotLinked`'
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
  /autocharge/links:
    get:
      operationId: listNetworks
      description: Lists every network by name, each with the account's link to it.
      tags:
      - autocharge
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Network'
          description: ''
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: completeNetworkLink
      description: Completes a link with the parameters of the redirect, once, within
        15 minutes.
      tags:
      - autocharge
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkCompletionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Network'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalidState`; `invalidGrant`; `validationFailed`'
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`networkError`'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: updateNetworkLink
      description: Enables or disables one link.
      tags:
      - autocharge
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Network'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`notFound`'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /autocharge/links/{id}:
    delete:
      operationId: unlinkNetwork
      description: Deletes the account's link to the network `id`, if any, with its
        tokens.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - autocharge
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Network'
          description: ''
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /autocharge/starts:
    post:
      operationId: requestStart
      description: |-
        Starts an EVSE, at most once per `serial` and `sessionNumber`.

        The WebSocket `/autocharge/starts/{id}`, opened with the subprotocols `bearer` and the
        token, sends the same object on connection and after each change.
      tags:
      - autocharge
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartState'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`adapterNotLinked`; `linkDisabled`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`alreadyStarted`'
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
  /diagnostics:
    post:
      operationId: sendDiagnostics
      description: Stores a session for the diagnostics program. Idempotent by `id`.
      tags:
      - diagnostics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadReceipt'
          description: This `id` was already stored.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadReceipt'
          description: Stored.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validationFailed`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payloadTooLarge`'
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
  /firmware/{version}/file:
    get:
      operationId: downloadFirmware
      description: Returns a release's image to an account that has a linked adapter.
      parameters:
      - in: path
        name: version
        schema:
          type: string
          pattern: ^[0-9.]+$
        required: true
      tags:
      - firmware
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`adapterNotLinked`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`notFound`'
        default:
          description: Any other error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /firmware/latest:
    get:
      operationId: getLatestFirmware
      description: Returns the release with the highest version, for an adapter linked
        to the account.
      parameters:
      - in: query
        name: serial
        schema:
          type: string
          minLength: 1
          pattern: ^[!-~]{11}$
        required: true
      tags:
      - firmware
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FirmwareRelease'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`adapterNotLinked`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`noFirmwareRelease`'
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
  /reports:
    post:
      operationId: sendReport
      description: Stores a problem report and notifies support. Idempotent by `id`.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadReceipt'
          description: This `id` was already stored.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadReceipt'
          description: Stored.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validationFailed`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payloadTooLarge`'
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
    AdapterLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serial:
          type: string
          maxLength: 11
        linkedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - linkedAt
      - serial
    Authorization:
      type: object
      properties:
        authorizationUrl:
          type: string
          format: uri
      required:
      - authorizationUrl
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
    Evse:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        label:
          type: string
          readOnly: true
          description: Printed on the charger.
        chargerId:
          type: string
          readOnly: true
          description: The normalized EVSE ID.
        siteName:
          type: string
          readOnly: true
        maxPowerKw:
          type: integer
          readOnly: true
        networkName:
          type: string
      required:
      - chargerId
      - id
      - label
      - maxPowerKw
      - networkName
      - siteName
    EvseSearchRequest:
      type: object
      properties:
        serial:
          type: string
          minLength: 1
          pattern: ^[!-~]{11}$
        sessionNumber:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        chargerId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 128
        location:
          allOf:
          - $ref: '#/components/schemas/PhoneLocationRequest'
          nullable: true
      required:
      - chargerId
      - location
      - serial
      - sessionNumber
    EvseSearchResult:
      type: object
      properties:
        match:
          allOf:
          - $ref: '#/components/schemas/Evse'
          nullable: true
          description: The EVSE to start without asking.
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Evse'
          description: For the driver to choose; nearest first.
        start:
          allOf:
          - $ref: '#/components/schemas/StartState'
          nullable: true
          description: This plug-in's existing request.
      required:
      - candidates
      - match
      - start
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
    FirmwareRelease:
      type: object
      properties:
        version:
          type: string
          pattern: ^(0|[1-9][0-9]{0,4})\.(0|[1-9][0-9]{0,4})\.(0|[1-9][0-9]{0,4})$
          maxLength: 17
        notes:
          type: string
          description: Plain text that drivers read before they update.
        sizeBytes:
          type: integer
          readOnly: true
        sha256:
          type: string
          readOnly: true
        url:
          type: string
          description: Path to append to the API's base URL. The download requires
            the bearer token.
          readOnly: true
      required:
      - notes
      - sha256
      - sizeBytes
      - url
      - version
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    IssuedCode:
      type: object
      properties:
        expiresInSeconds:
          type: integer
      required:
      - expiresInSeconds
    LinkChallenge:
      type: object
      properties:
        nonce:
          type: string
          format: byte
      required:
      - nonce
    LinkCompletionRequest:
      type: object
      properties:
        networkId:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
        state:
          type: string
          minLength: 1
          maxLength: 64
        code:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - code
      - networkId
      - state
    LinkProofRequest:
      type: object
      properties:
        nonce:
          type: string
          format: byte
        certificate:
          type: string
          format: byte
        signature:
          type: string
          format: byte
      required:
      - certificate
      - nonce
      - signature
    LinkUpdateRequest:
      type: object
      properties:
        networkId:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
        enabled:
          type: boolean
      required:
      - enabled
      - networkId
    Network:
      type: object
      properties:
        id:
          type: string
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
        link:
          allOf:
          - $ref: '#/components/schemas/NetworkLink'
          nullable: true
      required:
      - id
      - link
      - name
    NetworkLink:
      type: object
      properties:
        enabled:
          type: boolean
        needsRelinking:
          type: boolean
          description: The network revoked the link's tokens.
        linkedAt:
          type: string
          format: date-time
      required:
      - enabled
      - linkedAt
      - needsRelinking
    NetworkSelectionRequest:
      type: object
      properties:
        networkId:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
      required:
      - networkId
    PhoneLocationRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyMeters:
          type: number
          format: double
          minimum: 0
      required:
      - accuracyMeters
      - lat
      - lon
    ReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, and the same for each retry.
        session:
          $ref: '#/components/schemas/SessionSummaryRequest'
        log:
          type: string
          format: byte
          description: The adapter's log entry, unchanged. 0 bytes to 4 MiB before
            encoding.
        description:
          type: string
          minLength: 10
          description: Length in code points, after trimming.
          maxLength: 2000
        contactBack:
          type: boolean
          default: false
      required:
      - description
      - id
      - log
      - session
    SessionSummaryRequest:
      type: object
      description: A value that the adapter did not report is null or omitted.
      properties:
        serial:
          type: string
          minLength: 1
          pattern: ^[!-~]{11}$
        sessionNumber:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        firmwareVersion:
          type: string
          nullable: true
          description: The version that recorded the session.
          maxLength: 255
        startedAt:
          type: string
          format: date-time
          nullable: true
        endedAt:
          type: string
          format: date-time
          nullable: true
        chargerId:
          type: string
          nullable: true
          maxLength: 255
        carVin:
          type: string
          nullable: true
          maxLength: 255
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        startSoc:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        endSoc:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        energyKwh:
          type: number
          format: double
          minimum: 0
          nullable: true
        peakPowerKw:
          type: number
          format: double
          minimum: 0
          nullable: true
        carMaxV:
          type: number
          format: double
          minimum: 0
          nullable: true
        carMaxA:
          type: number
          format: double
          minimum: 0
          nullable: true
        chargerMaxV:
          type: number
          format: double
          minimum: 0
          nullable: true
        chargerMaxA:
          type: number
          format: double
          minimum: 0
          nullable: true
        chargerMaxKw:
          type: number
          format: double
          minimum: 0
          nullable: true
        endReason:
          type: string
          nullable: true
          description: Such as `user`, `car`, `charger` or `fault`.
          maxLength: 255
        faultCode:
          type: string
          nullable: true
          maxLength: 255
      required:
      - serial
      - sessionNumber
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
    StartRequest:
      type: object
      properties:
        serial:
          type: string
          minLength: 1
          pattern: ^[!-~]{11}$
        sessionNumber:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        evseId:
          type: integer
          minimum: 1
          description: The `id` of an Evse.
      required:
      - evseId
      - serial
      - sessionNumber
    StartState:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - pending
          - forwarded
          - accepted
          - occupied
          - inoperative
          - rejected
          - unsupported
          - timedOut
          - networkError
          - relinkRequired
          - linkDisabled
          type: string
          description: '`pending`, `forwarded` (by the network to the charger), then
            an outcome. `accepted` does not guarantee that charging starts.'
        networkName:
          type: string
        evseLabel:
          type: string
          readOnly: true
        remainingSeconds:
          type: number
          format: double
          description: Until `pending` or `forwarded` becomes `timedOut`. No message
            reports that.
      required:
      - evseLabel
      - id
      - networkName
      - remainingSeconds
      - status
    UploadReceipt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        receivedAt:
          type: string
          format: date-time
      required:
      - id
      - receivedAt
    UploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, and the same for each retry.
        session:
          $ref: '#/components/schemas/SessionSummaryRequest'
        log:
          type: string
          format: byte
          description: The adapter's log entry, unchanged. 0 bytes to 4 MiB before
            encoding.
      required:
      - id
      - log
      - session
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
