<resources>
    <color name="primary">#D80F45</color>
    <color name="accent">#D80F45</color>
    <color name="background">#FFFFFF</color>
</resources>
