<resources>
    <color name="accent">#6EC3F7</color>
    <color name="brand">#0B3553</color>
</resources>
