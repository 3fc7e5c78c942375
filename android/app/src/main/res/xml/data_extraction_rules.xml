<data-extraction-rules>
    <!-- The Hullkeep server is the backup. Android's cloud backup stops at 25 MB. -->
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- A transfer to a new phone keeps records and files that are not uploaded yet. -->
    <device-transfer>
        <!-- The token's encryption key cannot leave the old phone. -->
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
