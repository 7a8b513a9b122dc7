from session_logs.app_config import SessionUploadConfig


class ReportsConfig(SessionUploadConfig):
    default = True
    name = "reports"
