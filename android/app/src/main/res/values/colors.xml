<resources>
    <color name="gold">#FFD700</color>
    <color name="backdrop_top">#FFF176</color>
    <color name="backdrop_middle">#FFF9C4</color>
    <color name="backdrop_bottom">#FFFFFF</color>
    <bool name="is_backdrop_light">true</bool>
</resources>
