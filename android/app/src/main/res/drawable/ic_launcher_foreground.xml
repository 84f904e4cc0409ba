<!-- The path of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#1A1A2E"
        android:fillType="evenOdd"
        android:pathData="M24.5,54a29.5,29.5 0 1 0 59,0a29.5,29.5 0 1 0 -59,0z
            M27.5,54a26.5,26.5 0 1 0 53,0a26.5,26.5 0 1 0 -53,0z
            M31.5,54a22.5,22.5 0 1 0 45,0a22.5,22.5 0 1 0 -45,0z
            M34.5,54a19.5,19.5 0 1 0 39,0a19.5,19.5 0 1 0 -39,0z
            M38.5,54a15.5,15.5 0 1 0 31,0a15.5,15.5 0 1 0 -31,0z
            M44.2,47.2h5.8v13.6h-3.2v-10.7h-2.6z
            M52.4,52.5a5.6,5.6 0 0 1 11.2,0v3a5.6,5.6 0 0 1 -11.2,0z
            M55.6,52.3a2.4,2.4 0 0 1 4.8,0v3.4a2.4,2.4 0 0 1 -4.8,0z" />
</vector>
