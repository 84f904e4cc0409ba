<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:startColor="@color/backdrop_top"
        android:centerColor="@color/backdrop_middle"
        android:centerY="0.3"
        android:endColor="@color/backdrop_bottom" />
</shape>
