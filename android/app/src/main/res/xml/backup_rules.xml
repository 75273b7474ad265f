<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Keep it the same as cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="journal.db" />
    <include domain="database" path="journal.db-journal" />
</full-backup-content>
