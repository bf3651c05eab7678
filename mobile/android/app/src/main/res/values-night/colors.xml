<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#141218</color>
    <color name="surface">#211E29</color>
    <color name="surface_variant">#3A3055</color>
    <color name="divider">#35313F</color>
    <color name="text">#F1EDF9</color>
    <color name="text_secondary">#B3ACC4</color>
    <color name="primary_text">#C7B3FF</color>
    <color name="primary">#B9A0FF</color>
    <color name="on_primary">#141218</color>
    <color name="error">#FF9F9F</color>
    <color name="gradient_start">#4C1D95</color>
    <color name="gradient_middle">#6B21A8</color>
    <color name="gradient_end">#96206F</color>
</resources>
