<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="card_radius">28dp</dimen>
    <dimen name="overlay_max_width">480dp</dimen>
    <dimen name="overlay_min_height">260dp</dimen>
    <!-- Kept free above and below the overlay window. -->
    <dimen name="overlay_clearance">144dp</dimen>
</resources>
