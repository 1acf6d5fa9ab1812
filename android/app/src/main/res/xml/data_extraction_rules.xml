<!-- From Android 12, allowBackup="false" stops cloud backup but not device transfer. -->
<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain's ciphertext is unreadable without this phone's Keystore. -->
        <exclude
            domain="file"
            path="datastore/" />
    </device-transfer>
</data-extraction-rules>
