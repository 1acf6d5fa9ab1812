"""Requests and queries that several test modules share."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

from sqlalchemy import func, select, update

from dev.processes import retry_until_timeout

EMAIL = "user@example.org"
OTHER_EMAIL = "other@example.org"
ORIGIN = "43.72956,7.41337"
DESTINATION = "43.7394,7.4275"
MAX_ELAPSED_SECONDS = 20


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/request", json={"email": email}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def obtain_code(client, inbox, email=EMAIL):
    assert request_code(client, email).status_code == 200
    return inbox.get_last_code()


def sign_in(client, inbox, email=EMAIL):
    response = verify_code(client, obtain_code(client, inbox, email), email)
    assert response.status_code == 200
    return response.json


def get_incorrect_code(code):
    return "111111" if code == "000000" else "000000"


def build_headers(session):
    return {"Authorization": f"Bearer {session['token']}"}


def get_account(client, session):
    return client.get("/account", headers=build_headers(session))


def get_route(client, origin=ORIGIN, destination=DESTINATION, mode="driving"):
    return client.get("/route", query_string={"from": origin, "to": destination, "mode": mode})


def get_error(response):
    return response.status_code, response.json.get("code")


def get_retry_after(response):
    return int(response.headers["Retry-After"])


def assert_delay(delay_seconds, expected_seconds):
    """Redis counts down in real time, so a slow machine reports less than expected_seconds."""
    assert expected_seconds - MAX_ELAPSED_SECONDS <= delay_seconds <= expected_seconds + 1, (
        f"delay_seconds is {delay_seconds}; expected {expected_seconds}"
    )


def run_concurrently(functions):
    """Call all functions at once, each in its own thread. Return their results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def send_scheduled_task(client, schedule_name):
    celery_app = client.application.extensions["celery"]
    celery_app.send_task(celery_app.conf.beat_schedule[schedule_name]["task"])


def count_rows(database, model):
    return database.scalar(select(func.count()).select_from(model))


@retry_until_timeout
def wait_for_row_count(database, model, expected_count):
    assert count_rows(database, model) == expected_count


def shorten_expiry(database, model, **duration):
    database.execute(update(model).values(expires_at=model.expires_at - timedelta(**duration)))
