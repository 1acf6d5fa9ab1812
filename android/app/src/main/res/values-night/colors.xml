<resources>
    <color name="accent">#67AEFF</color>
    <color name="splash_background">#121316</color>
    <color name="window_background">#121316</color>
</resources>
