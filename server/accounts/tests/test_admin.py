from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import Group

from accounts.models import Account

PASSWORD = "a-long-test-password"


def test_administrator_adds_a_support_engineer(admin_client):
    form_data = {
        "email": "New.Engineer@Example.com",
        "password1": PASSWORD,
        "password2": PASSWORD,
        "is_staff": "on",
        "groups": [Group.objects.get(name="Support").pk],
    }

    admin_client.post("/admin/accounts/account/add/", form_data)

    engineer = Account.objects.get(email="new.engineer@example.com")
    assert engineer.check_password(PASSWORD)
    assert engineer.has_perm("reports.view_problemreport")


def test_admin_login_ignores_email_case(client, db):
    Account.objects.create_user("staff@example.com", PASSWORD, is_staff=True)

    client.post("/admin/login/", {"username": "Staff@Example.com", "password": PASSWORD})

    assert client.get("/admin/").status_code == 200


def test_admin_login_is_rate_limited(client, db, set_rate_limit):
    set_rate_limit("admin_login_per_address", 1)
    Account.objects.create_user("staff@example.com", PASSWORD, is_staff=True)
    client.post("/admin/login/", {"username": "staff@example.com", "password": "wrong"})

    response = client.post("/admin/login/", {"username": "staff@example.com", "password": PASSWORD})

    assert "Too many attempts" in response.text


def test_deletion_removes_the_email_from_the_admin_history(admin_client, account):
    admin_client.post(f"/admin/accounts/account/{account.pk}/delete/", {"post": "yes"})

    assert LogEntry.objects.get().object_repr == "Deleted account"


def test_bulk_deletion_removes_the_email_from_the_admin_history(admin_client, account):
    form_data = {"action": "delete_selected", "_selected_action": account.pk, "post": "yes"}

    admin_client.post("/admin/accounts/account/", form_data)

    assert LogEntry.objects.get().object_repr == "Deleted account"
