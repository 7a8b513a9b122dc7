from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from accounts.services import issue_device_token


def create_signed_in_client(account):
    return APIClient(headers={"Authorization": f"Bearer {issue_device_token(account=account)}"})


def run_concurrently(functions):
    """Starts all `functions` at once, each on its own database connection; returns the results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
