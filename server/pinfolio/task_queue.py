"""The Celery application and its periodic tasks."""

import ssl
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from pinfolio.auth.tasks import delete_expired_credentials
from pinfolio.backups.tasks import delete_partial_files, enqueue_due_pruning
from pinfolio.redis_options import REDIS_TIMEOUT_OPTIONS
from pinfolio.settings import Settings


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task[..., Any]):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            # A request must not wait for the broker to return.
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        task_publish_retry_policy={"max_retries": 1},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        beat_schedule={
            "delete-expired-credentials": {
                "task": delete_expired_credentials.name,
                "schedule": crontab(minute="*/15"),
            },
            "enqueue-due-pruning": {
                "task": enqueue_due_pruning.name,
                "schedule": crontab(minute="*/15"),
            },
            "delete-partial-files": {
                "task": delete_partial_files.name,
                "schedule": crontab(minute="0"),
            },
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # Unlike the other Redis clients, Celery accepts any certificate by default.
        celery_app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    celery_app.set_default()
    app.extensions["celery"] = celery_app
