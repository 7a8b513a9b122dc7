from typing import Any

from asgiref.sync import async_to_sync
from channels.generic.websocket import WebsocketConsumer
from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import BearerTokenAuthentication
from autocharge.models import StartRequest
from autocharge.serializers import StartStateSerializer


class StartStatusConsumer(WebsocketConsumer):
    """Sends a start request to its owner on connection and after each change.

    The client offers the subprotocols `bearer` and its token, which keeps the token out of the URL.
    """

    def connect(self) -> None:
        start_request = self.find_start_request()
        if start_request is None:
            self.close()
            return
        # WebsocketConsumer discards the membership of `groups` on disconnection.
        self.groups = [start_request.group_name]
        async_to_sync(self.channel_layer.group_add)(start_request.group_name, self.channel_name)
        self.accept("bearer")
        self.send_status()

    def send_status(self, event: dict[str, Any] | None = None) -> None:
        """Reads the row and the token again, so no message is outdated or follows a sign-out."""
        start_request = self.find_start_request()
        if start_request is None:
            self.close()
            return
        self.send(CamelCaseJSONRenderer().render(StartStateSerializer(start_request).data).decode())

    def find_start_request(self) -> StartRequest | None:
        try:
            _, token = self.scope["subprotocols"]
            account, _ = BearerTokenAuthentication().authenticate_credentials(token)
        except (ValueError, AuthenticationFailed):
            return None
        return account.start_requests.filter(pk=self.scope["url_route"]["kwargs"]["pk"]).first()
