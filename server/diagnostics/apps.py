from session_logs.app_config import SessionUploadConfig


class DiagnosticsConfig(SessionUploadConfig):
    default = True
    name = "diagnostics"
