"""Development defaults. Environment variables override them."""

import os
import socket
from ipaddress import IPv4Address, IPv4Network
from pathlib import Path

import psutil
from pydantic_settings import BaseSettings

from dev.databases import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, get_database_name
from sonnenplatz.config import Settings

# In order of preference: VPNs and container bridges mostly use the last two.
PRIVATE_NETWORKS = [
    IPv4Network("192.168.0.0/16"),
    IPv4Network("10.0.0.0/8"),
    IPv4Network("172.16.0.0/12"),
]


class DevOptions(BaseSettings):
    api_port: int = 8000
    smtp_port: int = 1025
    dev_data_directory: Path = Path(__file__).parents[1] / ".data"

    @property
    def mail_directory(self) -> Path:
        return self.dev_data_directory / "mails"


def create_dev_settings(options: DevOptions) -> Settings:
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    defaults = {
        "database_url": database_url,
        "redis_url": DEFAULT_REDIS_URL,
        "redis_key_prefix": get_database_name(database_url),
        "secret_key": "a-secret-key-for-development-only",
        "smtp_url": f"smtp://127.0.0.1:{options.smtp_port}",
        "mail_from": "Sonnenplatz <hallo@sonnenplatz.example>",
        "public_url": f"http://{choose_lan_address(list_interface_addresses())}:{options.api_port}",
        "media_store_url": (options.dev_data_directory / "media").resolve().as_uri(),
        "rate_limit_multiplier": 100,
        "operator_name": "Sonnenplatz Beispiel GmbH",
        "operator_address": "Musterstraße 1, 50667 Köln",
        "operator_email": "hallo@sonnenplatz.example",
        "operator_phone": "0221 4710000",
        "operator_details": "Vertreten durch Erika Mustermann; Amtsgericht Köln, HRB 00000",
    }
    return Settings.model_validate(
        {name: os.environ.get(name.upper(), default) for name, default in defaults.items()}
    )


def list_interface_addresses() -> list[str]:
    active_interfaces = {name for name, stats in psutil.net_if_stats().items() if stats.isup}
    return [
        address.address
        for interface, addresses in psutil.net_if_addrs().items()
        for address in addresses
        if interface in active_interfaces and address.family == socket.AF_INET
    ]


def choose_lan_address(addresses: list[str]) -> str:
    """Return the address that a phone on the same network most likely reaches."""
    for network in PRIVATE_NETWORKS:
        for address in addresses:
            if IPv4Address(address) in network:
                return address
    return "localhost"
