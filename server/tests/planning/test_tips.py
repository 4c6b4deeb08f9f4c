import re
from collections import Counter

import pytest
from django.apps import apps
from django.db.migrations.loader import MigrationLoader

from fairday.models.planning import TipSection

BLOCK_PATTERN = re.compile(r"(## |- |> )?\w[^\n]*")


@pytest.fixture
def articles(guest_client):
    """Reapplies the data migration, because a transactional test may have flushed its rows."""
    migrations = MigrationLoader(connection=None).disk_migrations.values()
    [migration] = [item for item in migrations if item.name.endswith("install_tip_articles")]
    [operation] = migration.operations
    operation.reverse_code(apps, None)
    operation.code(apps, None)
    return guest_client.get("/tips").json()


def test_each_section_has_at_least_four_articles(articles):
    article_counts = Counter(article["section"] for article in articles)

    assert min(article_counts[section] for section in TipSection.values) >= 4


def test_articles_are_listed_by_order(articles):
    assert [article["order"] for article in articles] == list(range(1, len(articles) + 1))


def test_articles_have_between_250_and_450_words(articles):
    word_counts = [len(article["body"].split()) for article in articles]

    assert 250 <= min(word_counts) <= max(word_counts) <= 450


def test_each_block_is_one_heading_bullet_example_or_paragraph(articles):
    blocks = [block for article in articles for block in article["body"].split("\n\n")]

    assert [block for block in blocks if not BLOCK_PATTERN.fullmatch(block)] == []


def test_each_article_has_an_example_to_say_aloud(articles):
    assert [article["title"] for article in articles if "\n> " not in article["body"]] == []


@pytest.mark.usefixtures("articles")
def test_tips_take_one_query(guest_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        guest_client.get("/tips")
