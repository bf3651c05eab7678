<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as src/theme/colors.ts. -->
<resources>
    <color name="background">#F5F0FF</color>
    <color name="surface">#FFFFFF</color>
    <color name="surface_variant">#EAE0FF</color>
    <color name="divider">#E9E2F7</color>
    <color name="text">#1A1333</color>
    <color name="text_secondary">#574F70</color>
    <color name="primary_text">#6425D0</color>
    <color name="primary">#7C3AED</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="error">#B91C1C</color>
    <color name="gradient_start">#6D28D9</color>
    <color name="gradient_middle">#8D2EE1</color>
    <color name="gradient_end">#B81F8A</color>
    <color name="gradient_circle">#09FFFFFF</color>
    <color name="on_gradient">#FFFFFF</color>
</resources>
