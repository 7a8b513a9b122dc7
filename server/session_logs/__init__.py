"""Base classes for the apps that store a charging session's log: reports and diagnostics."""
