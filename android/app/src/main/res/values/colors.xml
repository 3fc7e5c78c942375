<resources>
    <color name="accent">#0A64A3</color>
    <color name="brand">#0A5C94</color>
    <color name="ic_launcher_background">#0A5C94</color>
</resources>
