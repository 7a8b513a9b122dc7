from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from adapters.services import require_linked_adapter
from autocharge import serializers
from autocharge.evse_search import search_evses
from autocharge.start_requests import request_start
from core.schema import THROTTLED_RESPONSE, describe_error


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
