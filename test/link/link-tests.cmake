add_executable(link-peer EXCLUDE_FROM_ALL ${CMAKE_CURRENT_LIST_DIR}/peer.cpp)
target_compile_definitions(link-peer PRIVATE LINK_PLATFORM_LINUX=1)
target_link_libraries(link-peer PRIVATE Threads::Threads)

add_executable(link-tests EXCLUDE_FROM_ALL ${CMAKE_CURRENT_LIST_DIR}/LinkClock.test.cpp
  ${ROOT}/test/core/main.cpp ${ROOT}/test/core/RealtimeScope.cpp)
target_include_directories(link-tests PRIVATE ${ROOT}/test/core)
target_compile_definitions(link-tests PRIVATE PEER_PROGRAM="$<TARGET_FILE:link-peer>")
target_link_libraries(link-tests PRIVATE link-clock)
add_dependencies(link-tests link-peer)
