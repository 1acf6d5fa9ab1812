<resources>
    <color name="accent">#0E64D3</color>
    <color name="launcher_background">#0E64D3</color>
    <color name="splash_background">#0E64D3</color>
    <color name="window_background">#FFFFFF</color>
</resources>
