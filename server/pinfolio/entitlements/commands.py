"""The operator's commands: flask entitlements grant and revoke."""

from datetime import timedelta
from uuid import UUID

import click
from flask.cli import AppGroup

from pinfolio.auth.accounts import find_account_id
from pinfolio.auth.hashing import hash_email
from pinfolio.auth.schemas import normalize_email
from pinfolio.entitlements import service

MAX_GRANT_DAYS = 36_500

command_group = AppGroup("entitlements", help="Grant or revoke Pinfolio Plus.")


@command_group.command("grant")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, MAX_GRANT_DAYS), required=True)
def grant_entitlement(email: str, days: int) -> None:
    """Make the entitlement of EMAIL active for at least --days from now."""
    entitlement = service.grant_entitlement(_get_account_id(email), timedelta(days=days))
    click.echo(f"The entitlement is active until {entitlement.expires_at:%Y-%m-%d %H:%M %Z}.")


@command_group.command("revoke")
@click.argument("email")
def revoke_entitlement(email: str) -> None:
    """Expire every purchase and grant of EMAIL now."""
    service.revoke_entitlement(_get_account_id(email))
    click.echo("The entitlement is not active.")


def _get_account_id(email: str) -> UUID:
    try:
        normalized_email = normalize_email(email)
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    account_id = find_account_id(hash_email(normalized_email))
    if account_id is None:
        raise click.ClickException(f"No account exists for {email}. Signing in creates one.")
    return account_id
