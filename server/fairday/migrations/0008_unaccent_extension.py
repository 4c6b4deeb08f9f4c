from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("fairday", "0007_install_tip_articles"),
    ]

    operations = [UnaccentExtension()]
