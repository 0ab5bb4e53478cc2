<!-- The values of lightTheme in src/shared/theme/themes.ts. -->
<resources>
    <color name="app_background">#F5F8F5</color>
    <color name="app_primary">#1F7A3B</color>
    <color name="app_text">#14211A</color>
    <color name="ic_launcher_background">#1F7A3B</color>
</resources>
