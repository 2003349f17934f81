<resources>
    <color name="accent">#15803D</color>
</resources>
