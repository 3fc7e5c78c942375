<!-- The logo of assets/app-icon.svg, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="4" android:translateY="4">
        <path android:fillColor="#FFFFFF" android:pathData="M34 2V39H10Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M39 13V39H56Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M1 45H63C61 56 54 62 45 62H19C10 62 3 56 1 45Z" />
    </group>
</vector>
