"""A loopback HTTP server that accepts links and commands unless a test changes its responses."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from time import sleep
from urllib.parse import parse_qsl, urlsplit

from autocharge.tests.factories import COMMAND_PATH, DRIVER_TOKEN


@dataclass
class StubRequest:
    path: str
    headers: dict
    body: bytes

    def read_json(self):
        return json.loads(self.body)

    def read_form(self):
        return dict(parse_qsl(self.body.decode()))


@dataclass
class StubResponse:
    body: object = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    byte_interval_seconds: float = 0


def build_ocpi_response(data, status_code=1000, **options):
    envelope = {"data": data, "status_code": status_code, "timestamp": "2027-01-08T13:32:00Z"}
    return StubResponse(envelope, **options)


class StubHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = StubRequest(urlsplit(self.path).path, self.headers, body)
        self.server.requests.append(request)
        response = self.server.responses[request.path]
        with suppress(ConnectionError):
            self.write_response(response(request) if callable(response) else response)

    def do_POST(self):
        self.do_GET()

    def write_response(self, response):
        body = response.body
        self.send_response_only(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        while response.byte_interval_seconds:
            self.wfile.write(b" ")
            sleep(response.byte_interval_seconds)
        self.wfile.write(body if isinstance(body, bytes) else json.dumps(body).encode())


class StubNetwork(ThreadingHTTPServer):
    """`responses` maps a path to a StubResponse, or to a function of the StubRequest."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {
            "/token": StubResponse({"access_token": "access-2", "refresh_token": "refresh-2"}),
            "/driver-token": build_ocpi_response(DRIVER_TOKEN),
            COMMAND_PATH: build_ocpi_response({"result": "ACCEPTED", "timeout": 45}),
        }
        self.requests = []

    def list_requests(self, path):
        return [request for request in self.requests if request.path == path]


@contextmanager
def run_stub_network():
    with StubNetwork() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
