from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from autocharge import serializers
from autocharge.links import begin_link, complete_link, list_networks
from autocharge.models import Network
from core.schema import THROTTLED_RESPONSE, describe_error

NETWORK_LIST = serializers.NetworkSerializer(many=True)


def build_networks_response(request: Request) -> Response:
    networks = list_networks(account=get_account(request))
    return Response(serializers.NetworkSerializer(networks, many=True).data)


class AuthorizationView(APIView):
    throttle_scope = "network_authorization"

    @extend_schema(
        operation_id="createNetworkAuthorization",
        request=serializers.NetworkSelectionSerializer,
        responses={
            201: serializers.AuthorizationSerializer,
            404: describe_error("`notFound`"),
            429: THROTTLED_RESPONSE,
        },
    )
    def post(self, request: Request) -> Response:
        """Begins a link. The page redirects to `com.voltspan.app://autocharge/{networkId}`."""
        serializer = serializers.NetworkSelectionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        network = get_object_or_404(Network, pk=serializer.validated_data["network_id"])
        url = begin_link(account=get_account(request), network=network)
        return Response({"authorization_url": url}, status.HTTP_201_CREATED)


class LinksView(APIView):
    @extend_schema(operation_id="listNetworks", responses=NETWORK_LIST)
    def get(self, request: Request) -> Response:
        """Lists every network by name, each with the account's link to it."""
        return build_networks_response(request)

    @extend_schema(
        operation_id="completeNetworkLink",
        request=serializers.LinkCompletionSerializer,
        responses={
            200: NETWORK_LIST,
            400: describe_error("`invalidState`; `invalidGrant`; `validationFailed`"),
            502: describe_error("`networkError`"),
        },
    )
    def post(self, request: Request) -> Response:
        """Completes a link with the parameters of the redirect, once, within 15 minutes."""
        serializer = serializers.LinkCompletionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        complete_link(account=get_account(request), **serializer.validated_data)
        return build_networks_response(request)

    @extend_schema(
        operation_id="updateNetworkLink",
        request=serializers.LinkUpdateSerializer,
        responses={200: NETWORK_LIST, 404: describe_error("`notFound`")},
    )
    def put(self, request: Request) -> Response:
        """Enables or disables one link."""
        serializer = serializers.LinkUpdateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        links = get_account(request).network_links.filter(network_id=fields["network_id"])
        if links.update(is_enabled=fields["enabled"]) == 0:
            raise NotFound
        return build_networks_response(request)


class UnlinkView(APIView):
    @extend_schema(operation_id="unlinkNetwork", responses={200: NETWORK_LIST})
    def delete(self, request: Request, pk: str) -> Response:
        """Deletes the account's link to the network `id`, if any, with its tokens."""
        get_account(request).network_links.filter(network_id=pk).delete()
        return build_networks_response(request)
