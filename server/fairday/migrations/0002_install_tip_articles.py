import json
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

ARTICLES_PATH = Path(__file__).with_name("tip_articles.json")


def install_tip_articles(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    articles = json.loads(ARTICLES_PATH.read_bytes())
    for order, article in enumerate(articles, start=1):
        apps.get_model("fairday", "TipArticle").objects.create(
            section=article["section"],
            title=article["title"],
            body="\n\n".join(article["blocks"]),
            order=order,
        )


def delete_tip_articles(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("fairday", "TipArticle").objects.all().delete()


class Migration(migrations.Migration):
    dependencies = [("fairday", "0001_initial")]

    operations = [migrations.RunPython(install_tip_articles, delete_tip_articles)]
