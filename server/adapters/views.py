from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from adapters.serializers import AdapterLinkSerializer, LinkChallengeSerializer, LinkProofSerializer
from adapters.services import issue_link_challenge, link_adapter
from core.schema import THROTTLED_RESPONSE, describe_error


class AdapterListView(APIView):
    @extend_schema(operation_id="listLinkedAdapters", responses=AdapterLinkSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the account's adapters, most recently linked first."""
        links = get_account(request).adapter_links.order_by("-linked_at")
        return Response(AdapterLinkSerializer(links, many=True).data)


class LinkChallengeView(APIView):
    throttle_scope = "link_challenge"

    @extend_schema(
        operation_id="createLinkChallenge",
        request=None,
        responses={201: LinkChallengeSerializer, 429: THROTTLED_RESPONSE},
    )
    def post(self, request: Request) -> Response:
        """Issues a 32-byte nonce for the adapter to sign. It is valid once, for 5 minutes."""
        nonce = issue_link_challenge(account=get_account(request))
        return Response(LinkChallengeSerializer({"nonce": nonce}).data, status.HTTP_201_CREATED)


class LinkView(APIView):
    @extend_schema(
        operation_id="linkAdapter",
        request=LinkProofSerializer,
        responses={
            200: AdapterLinkSerializer,
            400: describe_error(
                "`challengeExpired`; `invalidCertificate`; `invalidSignature`; `validationFailed`"
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Links the adapter that signed the nonce, and unlinks it from any other account."""
        serializer = LinkProofSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        link = link_adapter(account=get_account(request), **serializer.validated_data)
        return Response(AdapterLinkSerializer(link).data)


class UnlinkView(APIView):
    @extend_schema(
        operation_id="unlinkAdapter", responses={204: None, 404: describe_error("`notFound`")}
    )
    def delete(self, request: Request, pk: UUID) -> Response:
        """Unlinks one of the account's adapters by the `id` of its link."""
        deleted_count, _ = get_account(request).adapter_links.filter(pk=pk).delete()
        if deleted_count == 0:
            raise NotFound
        return Response(status=status.HTTP_204_NO_CONTENT)
