from django.urls import path

from autocharge.consumers import StartStatusConsumer

websocket_urlpatterns = [path("autocharge/starts/<uuid:pk>", StartStatusConsumer.as_asgi())]
