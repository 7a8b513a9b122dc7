from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from adapters.services import require_linked_adapter
from autocharge import serializers
from autocharge.evse_search import search_evses
from autocharge.links import begin_link, complete_link, list_networks
from autocharge.models import Network
from autocharge.start_requests import request_start
from core.schema import THROTTLED_RESPONSE, describe_error

NETWORK_LIST = serializers.NetworkSerializer(many=True)


def respond_with_networks(request: Request) -> Response:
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
        return respond_with_networks(request)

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
        return respond_with_networks(request)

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
        return respond_with_networks(request)


class UnlinkView(APIView):
    @extend_schema(operation_id="unlinkNetwork", responses={200: NETWORK_LIST})
    def delete(self, request: Request, pk: str) -> Response:
        """Deletes the account's link to the network `id`, if any, with its tokens."""
        get_account(request).network_links.filter(network_id=pk).delete()
        return respond_with_networks(request)


class EvseSearchView(APIView):
    throttle_scope = "evse_search"

    @extend_schema(
        operation_id="searchEvses",
        request=serializers.EvseSearchSerializer,
        responses={
            200: serializers.EvseSearchResultSerializer,
            403: describe_error("`adapterNotLinked`"),
            429: THROTTLED_RESPONSE,
        },
    )
    def post(self, request: Request) -> Response:
        """Finds the EVSE of a plug-in and stores nothing. POST keeps `location` out of logs."""
        serializer = serializers.EvseSearchSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        account = get_account(request)
        require_linked_adapter(account=account, serial=fields["serial"])
        result = search_evses(
            account=account, charger_id=fields["charger_id"], location=fields["location"]
        )
        start_request = account.start_requests.filter(
            serial=fields["serial"], session_number=fields["session_number"]
        ).first()
        body = {"match": result.match, "candidates": result.candidates, "start": start_request}
        return Response(serializers.EvseSearchResultSerializer(body).data)


class StartView(APIView):
    throttle_scope = "start_request"

    @extend_schema(
        operation_id="requestStart",
        request=serializers.StartSerializer,
        responses={
            200: serializers.StartStateSerializer,
            403: describe_error("`adapterNotLinked`; `linkDisabled`"),
            409: describe_error("`alreadyStarted`"),
            429: THROTTLED_RESPONSE,
        },
    )
    def post(self, request: Request) -> Response:
        """Starts an EVSE, at most once per `serial` and `sessionNumber`.

        The WebSocket `/autocharge/starts/{id}`, opened with the subprotocols `bearer` and the
        token, sends the same object on connection and after each change.
        """
        serializer = serializers.StartSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        start_request = request_start(account=get_account(request), **serializer.validated_data)
        return Response(serializers.StartStateSerializer(start_request).data)
