<!-- The values of darkTheme in src/shared/theme/themes.ts. -->
<resources>
    <color name="app_background">#0F1512</color>
    <color name="app_primary">#72D28D</color>
    <color name="app_text">#EDF3EE</color>
</resources>
