from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidCodeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_code"
    default_detail = "code does not match the latest code sent to email."


class CodeExpiredError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "code_expired"
    default_detail = "email has no active code: it expired, was used or ran out of attempts."


class AccountDisabledError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "account_disabled"
    default_detail = "An administrator deactivated the account."
