add_executable(replay ${CMAKE_CURRENT_LIST_DIR}/replay.cpp)
target_include_directories(replay PRIVATE ${ROOT}/test/core)
target_link_libraries(replay PRIVATE core)
