from session_logs.models import SessionUpload


class DiagnosticsUpload(SessionUpload):
    """A session of a driver who joined the diagnostics program."""
