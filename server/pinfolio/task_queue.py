"""The Celery application and its periodic tasks."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from pinfolio.auth.tasks import delete_expired_credentials
from pinfolio.settings import Settings


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task[..., Any]):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:celery:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        beat_schedule={
            "delete-expired-credentials": {
                "task": delete_expired_credentials.name,
                "schedule": crontab(minute="*/15"),
            },
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
