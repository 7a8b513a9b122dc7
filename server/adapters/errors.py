from rest_framework import status
from rest_framework.exceptions import APIException


class ChallengeExpiredError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "challenge_expired"
    default_detail = "nonce expired, was used or was not issued to this account."


class InvalidCertificateError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_certificate"


class InvalidSignatureError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_signature"
    default_detail = "signature does not match nonce and the certified key."


class AdapterNotLinkedError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "adapter_not_linked"
    default_detail = "The adapter is not linked to this account."
