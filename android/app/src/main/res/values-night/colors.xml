<resources>
    <color name="accent">#FF6B8A</color>
    <color name="background">#010101</color>
</resources>
