import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler
from django.core.asgi import get_asgi_application
from django.urls import re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()
if settings.DEBUG:
    http_application = ASGIStaticFilesHandler(http_application)

# These imports require the app registry that get_asgi_application() populates.
from autocharge.routing import websocket_urlpatterns  # noqa: E402
from core.middleware import BodySizeLimitMiddleware, MalformedRequestMiddleware  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": MalformedRequestMiddleware(BodySizeLimitMiddleware(http_application)),
        # URLRouter raises ValueError for a path that no pattern matches.
        "websocket": URLRouter([*websocket_urlpatterns, re_path("", WebsocketDenier.as_asgi())]),
    }
)
