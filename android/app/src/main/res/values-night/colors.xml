<resources>
    <color name="backdrop_top">#121212</color>
    <color name="backdrop_middle">#121212</color>
    <color name="backdrop_bottom">#121212</color>
    <bool name="is_backdrop_light">false</bool>
</resources>
