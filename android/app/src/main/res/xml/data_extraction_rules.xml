<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12. Only what is included is copied: the journal, and the log that undoes a write
  that was cut off. The tokens are in files/datastore/RN_KEYCHAIN.preferences_pb, and stay behind.
  Pictures and sounds go only from phone to phone: past 25 MB, the cloud would take nothing at all.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="journal.db" />
        <include domain="database" path="journal.db-journal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="journal.db" />
        <include domain="database" path="journal.db-journal" />
        <include domain="file" path="journal.db.files" />
    </device-transfer>
</data-extraction-rules>
