<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: nothing goes to the cloud, and only the diary goes from phone to phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="diary" />
  </device-transfer>
</data-extraction-rules>
