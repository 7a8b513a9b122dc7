from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import Account, DeviceToken
from accounts.services import hash_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[Account, DeviceToken]:
        try:
            device_token = DeviceToken.objects.select_related("account").get(
                token_hash=hash_token(key), account__is_active=True
            )
        except DeviceToken.DoesNotExist as error:
            raise AuthenticationFailed("The bearer token is invalid or revoked.") from error
        return device_token.account, device_token


def get_account(request: Request) -> Account:
    """Returns `request.user` of a view that requires authentication."""
    return cast(Account, request.user)
