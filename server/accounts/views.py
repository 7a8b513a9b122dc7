from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import get_account
from accounts.constants import CODE_LIFETIME_SECONDS
from accounts.errors import AccountDisabledError
from accounts.models import DeviceToken
from accounts.serializers import (
    CodeSerializer,
    IssuedCodeSerializer,
    SignInSerializer,
    VerificationSerializer,
)
from core.rate_limits import get_client_address
from core.schema import THROTTLED_RESPONSE, describe_error
from core.views import PublicAPIView


class CodeView(PublicAPIView):
    @extend_schema(
        operation_id="requestSignInCode",
        request=CodeSerializer,
        responses={202: IssuedCodeSerializer, 429: THROTTLED_RESPONSE},
    )
    def post(self, request: Request) -> Response:
        """Mails a sign-in code. The response is the same with and without an account."""
        serializer = CodeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        services.issue_code(
            **serializer.validated_data,
            purpose="sign_in",
            client_address=get_client_address(request),
        )
        return Response({"expires_in_seconds": CODE_LIFETIME_SECONDS}, status.HTTP_202_ACCEPTED)


class VerificationView(PublicAPIView):
    @extend_schema(
        operation_id="verifySignInCode",
        request=VerificationSerializer,
        responses={
            200: SignInSerializer,
            400: describe_error(
                "`invalidCode`; `codeExpired` (also when used, or after 5 wrong attempts); "
                "`validationFailed`"
            ),
            403: describe_error("`accountDisabled`"),
            429: THROTTLED_RESPONSE,
        },
    )
    def post(self, request: Request) -> Response:
        """Exchanges a sign-in code for a bearer token. The first sign-in creates the account."""
        serializer = VerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        services.consume_code(
            **serializer.validated_data,
            purpose="sign_in",
            client_address=get_client_address(request),
        )
        account = services.get_or_create_account(email=serializer.validated_data["email"])
        if not account.is_active:
            raise AccountDisabledError
        token = services.issue_device_token(account=account)
        return Response(SignInSerializer({"token": token, "account": account}).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the request's bearer token. Other devices stay signed in."""
        cast(DeviceToken, request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the account with its tokens, links, reports, diagnostics and logs."""
        services.delete_account(account=get_account(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
