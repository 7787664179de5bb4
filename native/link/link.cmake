# Tempo sync, on the system's Ableton Link headers. It is no part of the WebAssembly core.
add_library(link-clock STATIC EXCLUDE_FROM_ALL ${CMAKE_CURRENT_LIST_DIR}/LinkClock.cpp)
target_include_directories(link-clock PUBLIC ${CMAKE_CURRENT_LIST_DIR})
target_compile_definitions(link-clock PUBLIC LINK_PLATFORM_LINUX=1)
target_link_libraries(link-clock PUBLIC core)
