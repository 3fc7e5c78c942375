<!-- The logo of assets/app-icon.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group android:translateX="46" android:translateY="43">
        <path android:fillColor="#FFFFFF" android:pathData="M34 2V39H10Z" />
        <path android:fillColor="#8FD3FB" android:pathData="M39 13V39H56Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M1 45H63C61 56 54 62 45 62H19C10 62 3 56 1 45Z" />
    </group>
</vector>
