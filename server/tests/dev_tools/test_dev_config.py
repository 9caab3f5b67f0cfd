import pytest

from dev.config import DevOptions, choose_lan_address, create_dev_settings


@pytest.mark.parametrize(
    ("addresses", "expected"),
    [
        (["127.0.0.1", "172.17.0.1", "10.8.0.2", "192.168.178.20"], "192.168.178.20"),
        (["127.0.0.1", "172.17.0.1", "10.0.0.5"], "10.0.0.5"),
        (["127.0.0.1"], "localhost"),
    ],
)
def test_lan_address_is_preferred_over_bridges_and_loopback(addresses, expected):
    assert choose_lan_address(addresses) == expected


def test_environment_overrides_a_default(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://dev.example/")

    assert create_dev_settings(DevOptions()).public_url == "https://dev.example"


def test_each_database_gets_its_own_redis_key_prefix(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/example_test")
    monkeypatch.delenv("REDIS_KEY_PREFIX", raising=False)

    assert create_dev_settings(DevOptions()).redis_key_prefix == "example_test"
