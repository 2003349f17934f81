<resources>
    <color name="accent">#4ADE80</color>
</resources>
