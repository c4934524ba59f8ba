<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: only the diary, and only from phone to phone. -->
<full-backup-content>
  <include domain="file" path="diary" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
