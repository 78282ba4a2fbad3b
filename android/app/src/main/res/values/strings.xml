<resources>
  <string name="app_name">立体几何</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>