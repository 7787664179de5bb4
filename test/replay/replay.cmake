add_executable(replay EXCLUDE_FROM_ALL ${CMAKE_CURRENT_LIST_DIR}/replay.cpp)
target_include_directories(replay PRIVATE ${ROOT}/test/core)
target_link_libraries(replay PRIVATE core)
